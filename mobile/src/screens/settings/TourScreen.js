import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import TourSlide from "../../components/settings/TourSlide";
import Button from "../../components/ui/Button";
import ProgressDots from "../../components/ui/ProgressDots";
import Screen from "../../components/ui/Screen";
import useTourPager from "../../hooks/settings/useTourPager";

const SLIDES = [
  {
    id: "home",
    icon: "wallet",
    tone: "secondary",
    pointIcons: { checkup: "shield-checkmark", hide: "eye-off" },
  },
  {
    id: "residency",
    icon: "earth",
    tone: "primary",
    pointIcons: { record: "location", plan: "airplane" },
  },
  {
    id: "assistant",
    icon: "sparkles",
    tone: "warning",
    pointIcons: { speak: "mic", attach: "attach" },
  },
  {
    id: "advisor",
    icon: "chatbubbles",
    tone: "info",
    pointIcons: { tasks: "checkbox", vault: "folder" },
  },
  {
    id: "more",
    icon: "lock-closed",
    tone: "success",
    pointIcons: { lock: "finger-print", share: "people" },
  },
];

export default function TourScreen({ navigation }) {
  const { t } = useTranslation();
  const { pageIndex, pageWidth, showNextPage, pagerProps } = useTourPager();
  const isLastSlide = pageIndex === SLIDES.length - 1;

  return (
    <Screen
      title={t("help.tour.title")}
      hasOwnScroll
      footer={
        <>
          <ProgressDots activeIndex={pageIndex} dotCount={SLIDES.length} />
          <Button
            label={t(isLastSlide ? "common.done" : "help.tour.next")}
            onPress={isLastSlide ? navigation.goBack : showNextPage}
          />
        </>
      }
    >
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        {...pagerProps}
      >
        {SLIDES.map((slide, index) => (
          <TourSlide
            key={slide.id}
            slide={slide}
            width={pageWidth}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
