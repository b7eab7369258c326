import TripReview from "../../components/residency/TripReview";
import CountryList from "../../components/ui/CountryList";
import DateCalendar from "../../components/ui/DateCalendar";
import ResourceView from "../../components/ui/ResourceView";
import StepFlow from "../../components/ui/StepFlow";
import useAddTrip from "../../hooks/residency/useAddTrip";

export default function AddTripScreen({ route: { params = {} } }) {
  const { flow, previewResource, suggestedCodes, saveAndAddNextAction } = useAddTrip(params);
  const { answers: trip, updateAnswers } = flow;

  const views = {
    countryCode: {
      isList: true,
      content: (
        <CountryList
          selectedValues={[trip.countryCode]}
          suggestedValues={suggestedCodes}
          onSelect={(countryCode) => updateAnswers({ countryCode })}
        />
      ),
    },
    firstDate: {
      icon: "airplane",
      content: (
        <DateCalendar
          date={trip.firstDate}
          initialDate={params.visibleDate}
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
              onChange={updateAnswers}
              saveAndAddNextAction={saveAndAddNextAction}
            />
          )}
        </ResourceView>
      ),
    },
  };

  const textValues = { context: params.replacedStay && "edit" };
  return <StepFlow flow={flow} views={views} textKey="trips" textValues={textValues} />;
}
