import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {'selection' | 'impact' | 'success' | 'error'} effect */
export async function triggerHaptic(effect) {
    if (Platform.OS === 'web') {
        return;
    }
    try {
        await EFFECTS[effect]();
    } catch {
        // Many tablets have no haptic engine, and the action must not fail because of it.
    }
}
