// A third of the app's code. Only `useGestures` imports this, so that the keypad does not wait for it.
export { default as BottomSheet, BottomSheetScrollView } from '@gorhom/bottom-sheet';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
