import { useEffect, useImperativeHandle } from 'react';

export function fakeCamera(files) {
  let exposure = Promise.resolve();

  const camera = {
    allowed: true,
    /** The photo that the next press of the shutter gives. */
    scene: null,
    /** The props of the viewfinder on screen, for a test to read or call as the phone would. */
    viewfinder: null,
    /** Photos take until the returned function is called. */
    slowDown() {
      let finish;
      exposure = new Promise((resolve) => (finish = resolve));
      return async () => finish();
    },
    isAllowed: async () => camera.allowed,
    askPermission: async () => camera.allowed,
    Viewfinder,
  };

  async function takePhoto() {
    await exposure;
    if (!camera.viewfinder) throw new Error('The camera closed before the photo was taken.');
    return { uri: files.putInCache(camera.scene, 'jpg'), width: 4032, height: 3024 };
  }
  const show = (props) => void (camera.viewfinder = props);

  function Viewfinder({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      show(props);
      props.onReady();
      return () => show(null);
    });
    return null;
  }

  return camera;
}
