import { useEffect, useImperativeHandle } from 'react';

export function fakeCamera(files) {
  const camera = {
    allowed: true,
    /** The photo that the next press of the shutter gives. */
    scene: null,
    /** The props of the viewfinder on screen, for a test to read or call as the phone would. */
    viewfinder: null,
    isAllowed: async () => camera.allowed,
    askPermission: async () => camera.allowed,
    Viewfinder,
  };

  const takePhoto = async () => ({
    uri: files.putInCache(camera.scene, 'jpg'),
    width: 4032,
    height: 3024,
  });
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
