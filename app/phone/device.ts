import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { StatusBar } from 'react-native';
import type { Device } from '../src/services/services';

export const device: Device = {
  playScoreHaptic() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
  keepScreenAwake() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  },
  enterPresentationMode() {
    StatusBar.setHidden(true);
    lockAsync(OrientationLock.LANDSCAPE).catch(console.warn);
    return () => {
      StatusBar.setHidden(false);
      lockAsync(OrientationLock.PORTRAIT_UP).catch(console.warn);
    };
  },
};
