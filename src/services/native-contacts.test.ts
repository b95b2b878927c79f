import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { pickNativeContact } from './native-contacts';

jest.mock('expo-contacts', () => ({ requestPermissionsAsync: jest.fn(), Contact: { presentPicker: jest.fn() } }));

beforeEach(() => jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never));

test("the picked contact's name, phones and emails are returned", async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue({
    getFullName: async () => 'Rohan Mehta',
    getPhones: async () => [{ number: '098765 43210' }, { label: 'home' }],
    getEmails: async () => [{ address: 'rohan@example.com' }],
  } as never);

  expect(await pickNativeContact()).toEqual({
    name: 'Rohan Mehta',
    phones: ['098765 43210'],
    emails: ['rohan@example.com'],
  });
});

test('a cancelled picker gives null', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await pickNativeContact()).toBeNull();
});

test('a refused permission is reported', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await pickNativeContact()).toBe('denied');
});
