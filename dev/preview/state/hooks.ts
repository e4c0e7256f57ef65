import {useDispatch, useSelector} from 'react-redux';
import type {PreviewState} from './previewStore';
import {type Settings, updateSettings} from './settingsSlice';

export const usePreviewSelector = useSelector.withTypes<PreviewState>();

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useDispatch();
  return [
    usePreviewSelector(state => state.settings[name]),
    value => dispatch(updateSettings({[name]: value})),
  ];
}
