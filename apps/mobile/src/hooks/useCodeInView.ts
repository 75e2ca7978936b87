import { useEffect, useState } from 'react';

// The camera repeats a code every 500 ms. One that lingered would put its person on the next card.
const GONE_AFTER_MS = 900;

/** The QR code that the camera can see right now. */
export function useCodeInView() {
  const [sighting, setSighting] = useState<{ code: string } | null>(null);

  useEffect(() => {
    if (!sighting) return;
    const timer = setTimeout(() => setSighting(null), GONE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [sighting]);

  return {
    code: sighting?.code ?? null,
    see: (code: string) => setSighting({ code }),
    forget: () => setSighting(null),
  };
}
