import {showToast} from '../../components/ToastHost';
import type {PaceDefaults} from '../../domain/defaultPace';
import type {Profile} from '../../domain/profile';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updatePaceDefaults, updateProfile} from '../../store/profileThunks';

interface ProfileEditor {
  profile: Profile;
  changeProfile: (changes: Partial<Profile>) => void;
  changePaceDefaults: (changes: Partial<PaceDefaults>) => void;
}

function showWriteFailure(): void {
  showToast(
    'error',
    "Couldn't save your settings. They apply until you close the app.",
  );
}

export function useProfileEditor(): ProfileEditor {
  const dispatch = useAppDispatch();
  return {
    profile: useAppSelector(state => state.profile),
    changeProfile: changes =>
      dispatch(updateProfile(changes)).catch(showWriteFailure),
    changePaceDefaults: changes =>
      dispatch(updatePaceDefaults(changes)).catch(showWriteFailure),
  };
}
