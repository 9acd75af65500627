import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's own key feedback needs no VIBRATE permission. */
export function keyFeedback(): void {
    if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap);
    if (Platform.OS === 'ios') selectionAsync();
}
