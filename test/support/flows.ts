/** Steps through the screens that several tests share. */
import { openPath, pressControl } from './app-driver';

export async function pressSignOut() {
  openPath('/settings');
  await pressControl('Sign out');
}
