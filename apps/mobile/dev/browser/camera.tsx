import { phoneCamera, type Camera, type ViewfinderProps } from '../../src/device/camera';

// In a browser, live QR detection would download its code from a CDN. The reader still finds codes.
function Viewfinder(props: ViewfinderProps) {
  return <phoneCamera.Viewfinder {...props} onCode={undefined} />;
}

export const browserCamera: Camera = { ...phoneCamera, Viewfinder };
