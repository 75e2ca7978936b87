// Runs on the in-memory file system that expo-file-system ships for Jest.
import { File, Paths } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { phoneFiles } from '../../src/device/files';

afterEach(() => phoneFiles.removeFolder('team'));

async function keepPhoto(name) {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('the pixels');
  await phoneFiles.keep(photo.uri, name);
}

test('a second write replaces the first, and leaves no other file', async () => {
  await phoneFiles.writeText('team/contacts.json', 'first');
  await phoneFiles.writeText('team/contacts.json', 'second');

  expect(await phoneFiles.readText('team/contacts.json')).toBe('second');
  expect(await phoneFiles.list('team')).toEqual(['contacts.json']);
});

test('after being killed between the two moves of a write, the old text is read', async () => {
  await phoneFiles.writeText('team/contacts.json', 'old');
  new File(Paths.document, 'team/contacts.json').rename('contacts.json.previous');

  expect(await phoneFiles.readText('team/contacts.json')).toBe('old');
});

test('a file that was never written reads as null', async () => {
  expect(await phoneFiles.readText('team/contacts.json')).toBeNull();
});

test("a kept photo passes through the phone's own form encoder as a file", async () => {
  await keepPhoto('team/front.jpg');
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const PhoneFormData = installFormDataPatch(
    jest.requireActual('react-native/Libraries/Network/FormData').default,
  );
  const form = new PhoneFormData();

  form.append('front', await phoneFiles.openForUpload('team/front.jpg'));
  const { body } = await convertFormDataAsync(form);

  expect(Buffer.from(body).toString()).toMatch(
    /name="front"; filename="front.jpg".*\r\n\r\nthe pixels\r\n/s,
  );
});
