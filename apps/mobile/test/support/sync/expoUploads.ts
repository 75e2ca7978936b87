import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';

/**
 * Has a test phone upload as a real one does: React Native's FormData, a part that is no Blob, and
 * Expo's encoder. Call `jest.restoreAllMocks` afterwards.
 */
export function uploadThroughExpo(phone) {
  // jest-expo replaces this module with a stub.
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const PhoneFormData = installFormDataPatch(NativeFormData);
  jest.spyOn(globalThis, 'FormData').mockImplementation(() => new PhoneFormData());

  phone.files.openForUpload = async (name) => {
    const content = phone.files.read(phone.files.uri(name));
    return { name, type: 'image/jpeg', size: content.length, bytes: async () => content };
  };

  const { fetch } = phone;
  phone.fetch = async (url, init) => {
    if (!(init.body instanceof PhoneFormData)) return fetch(url, init);
    const { body, boundary } = await convertFormDataAsync(init.body);
    const headers = {
      ...init.headers,
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
    };
    return fetch(url, { ...init, headers, body });
  };
}
