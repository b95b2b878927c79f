import { Share } from 'react-native';
import { phoneServices } from './phone-services';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({}));

test("shareText opens the system's share sheet with the text", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneServices.shareText('Join us');

  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});
