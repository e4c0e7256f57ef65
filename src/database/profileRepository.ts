import type {Profile} from '../domain/profile';
import type {KeyValueStorage} from '../services/storage';

/** The suffix is the format version. A new format takes a new key and converts this one. */
const PROFILE_KEY = 'profile.v1';

export async function loadProfile(
  storage: KeyValueStorage,
): Promise<Profile | null> {
  const json = await storage.getItem(PROFILE_KEY);
  return json === null ? null : (JSON.parse(json) as Profile);
}

export function writeProfile(
  storage: KeyValueStorage,
  profile: Profile,
): Promise<void> {
  return storage.setItem(PROFILE_KEY, JSON.stringify(profile));
}
