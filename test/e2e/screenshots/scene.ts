import type { ApiUser } from '../../support/api-user';
import type { AppPage } from '../support/app-page';

/** One screen or sheet to capture. */
export interface Scene {
  name: string;
  path: string | ((user: ApiUser) => Promise<string>);
  /** The default is the demo company's admin. Null is signed out. */
  getUser?: (() => Promise<ApiUser>) | null;
  mode?: 'sales' | 'insurance' | 'rental';
  /** Opens a sheet or fills a form. It must not change the demo company. */
  prepare?: (app: AppPage) => Promise<void>;
  /** Set for a screen that also has empty, loading, error and offline states. */
  hasDataStates?: boolean;
}

/** Returns the path of the first record that `listPath` finds: `locateRecord('leads?q=rohan', '/leads/:id')`. */
export function locateRecord(listPath: string, screenPath: string) {
  return async (user: ApiUser) => screenPath.replace(':id', await user.findId(listPath));
}

/** Returns a `prepare` function that presses each of the buttons. */
export function pressInOrder(...names: (string | RegExp)[]) {
  return async (app: AppPage) => {
    for (const name of names) await app.press(name);
  };
}
