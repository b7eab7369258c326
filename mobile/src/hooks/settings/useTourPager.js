import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

/** Tracks the page of a horizontal ScrollView, which takes pagerProps. */
export default function useTourPager() {
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);

  function showNextPage() {
    scrollRef.current.scrollTo({ x: (pageIndex + 1) * width });
    setPageIndex(pageIndex + 1);
  }

  function updatePageIndex({ nativeEvent }) {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return {
    pageIndex,
    pageWidth: width,
    showNextPage,
    pagerProps: { ref: scrollRef, onMomentumScrollEnd: updatePageIndex },
  };
}
