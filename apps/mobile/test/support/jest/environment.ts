import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';

/** jest-expo turns `fetch` into a stub, so Node's own is kept under another name. */
export default class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
}
