import { create } from 'zustand';

/** While `code` is not null, the join screen opens as soon as the user is signed in. It is empty if they will type it. */
export const useJoinRequest = create<{ code: string | null }>(() => ({ code: null }));

export function requestJoin(code: string | null): void {
  useJoinRequest.setState({ code });
}
