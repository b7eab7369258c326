import { useState } from "react";

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 80;
// Larger than any screen, so that only lifting the finger ends the press.
const PRESS_RETENTION_OFFSET = 2000;

/** Returns the Pressable props for: hold to record, release to send, slide left to cancel. */
export default function useRecordGesture(recorder) {
  const [holdStartX, setHoldStartX] = useState(null);
  const isHeld = holdStartX !== null;

  function startHold({ nativeEvent }) {
    setHoldStartX(nativeEvent.pageX);
    recorder.startRecording();
  }

  function cancelIfMovedLeft({ nativeEvent }) {
    if (isHeld && holdStartX - nativeEvent.pageX > CANCEL_DISTANCE) {
      setHoldStartX(null);
      recorder.cancelRecording();
    }
  }

  function endHold() {
    if (!isHeld) return;
    setHoldStartX(null);
    recorder.finishRecording();
  }

  return {
    isHeld,
    pressableProps: {
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: PRESS_RETENTION_OFFSET,
      cancelable: false,
      onLongPress: startHold,
      onTouchMove: cancelIfMovedLeft,
      onPressOut: endHold,
    },
  };
}
