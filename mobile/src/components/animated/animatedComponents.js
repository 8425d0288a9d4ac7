// Only this directory imports Reanimated, Gesture Handler and @gorhom/bottom-sheet. They are a quarter of the web
// build, so they form one chunk outside the first load. Use these components through useAnimatedComponents.
export { DraggableSheet } from './DraggableSheet';
export { SuccessAnimation } from './SuccessAnimation';
export { ZoomableImage } from './ZoomableImage';
