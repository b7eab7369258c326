import TripReview from "../../components/residency/TripReview";
import CountryList from "../../components/ui/CountryList";
import DateCalendar from "../../components/ui/DateCalendar";
import ResourceView from "../../components/ui/ResourceView";
import StepFlow from "../../components/ui/StepFlow";
import useAddTrip from "../../hooks/residency/useAddTrip";

export default function AddTripScreen({ route }) {
  const { flow, previewResource, recentCountryCodes } = useAddTrip(route.params);
  const { answers: trip, updateAnswers } = flow;

  const views = {
    countryCode: {
      isList: true,
      content: (
        <CountryList
          selectedValues={[trip.countryCode]}
          suggestedValues={recentCountryCodes}
          onSelect={(countryCode) => updateAnswers({ countryCode })}
        />
      ),
    },
    firstDate: {
      icon: "airplane",
      content: (
        <DateCalendar
          date={trip.firstDate}
          onChange={(firstDate) => updateAnswers({ firstDate })}
        />
      ),
    },
    lastDate: {
      icon: "calendar",
      content: (
        <DateCalendar
          date={trip.lastDate}
          initialDate={trip.firstDate}
          minDate={trip.firstDate}
          onChange={(lastDate) => updateAnswers({ lastDate })}
        />
      ),
    },
    review: {
      content: (
        <ResourceView resource={previewResource}>
          {(preview) => (
            <TripReview
              trip={trip}
              preview={preview}
              onEdit={flow.editStep}
              onShorten={(lastDate) => updateAnswers({ lastDate })}
            />
          )}
        </ResourceView>
      ),
    },
  };

  return <StepFlow flow={flow} views={views} textKey="residency.trip" />;
}
