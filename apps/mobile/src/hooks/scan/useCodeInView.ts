import { useEffect, useRef, useState } from 'react';

// The camera repeats a code at least every 500 ms. One that lingered would end up on the next card.
const GONE_AFTER_MS = 900;

/** The QR code that the camera can see right now. */
export function useCodeInView() {
  const [code, setCode] = useState<string | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const forget = () => setCode(null);

  function see(seen: string) {
    setCode(seen);
    clearTimeout(timer.current);
    timer.current = setTimeout(forget, GONE_AFTER_MS);
  }

  return { code, see, forget };
}
