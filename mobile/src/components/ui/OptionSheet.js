import OptionCard from "./OptionCard";
import Sheet from "./Sheet";

/** Picks one of a few options: `[{ value, title, detail?, icon? }]`. */
export default function OptionSheet({ disclosure, title, options, value, onChange }) {
  function selectValue(nextValue) {
    disclosure.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet disclosure={disclosure} title={title}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <OptionCard
          key={String(optionValue)}
          {...rowProps}
          isSelected={optionValue === value}
          onPress={() => selectValue(optionValue)}
        />
      ))}
    </Sheet>
  );
}
