import { navigationRef } from '@aprumo/client/app/navigation/nav';
import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Android's back button, or the POP action that iOS's back swipe dispatches. */
export async function pressSystemBack() {
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else navigationRef.dispatch(StackActions.pop());
  });
}
