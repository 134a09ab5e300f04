import { type StoreApi, useStore } from 'zustand';
import { ChipGroup, ChoiceChip } from '../../src/components/ui/ChoiceChip';
import { Section } from '../../src/components/ui/Section';

interface StateSectionProps<State extends string> {
  title: string;
  states: readonly State[];
  stateStore: StoreApi<State>;
  onChange?: () => void;
}

/** Switches a fake service between its states. */
export function StateSection<State extends string>(props: StateSectionProps<State>) {
  const currentState = useStore(props.stateStore);

  function selectState(state: State): void {
    props.stateStore.setState(state);
    props.onChange?.();
  }

  return (
    <Section title={props.title}>
      <ChipGroup role="radiogroup" aria-label={props.title}>
        {props.states.map((state) => (
          <ChoiceChip
            key={state}
            label={state}
            isSelected={state === currentState}
            onPress={() => selectState(state)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
