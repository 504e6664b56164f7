import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { TextField } from '../../components/index.js';
import { PlaceSuggestions } from './PlaceSuggestions.js';

/**
 * A TextField that suggests places while the user types. `onSelect` receives the chosen candidate
 * (see usePlaceSuggestions), and sets `value` from it. With the `scrollRef` of the Screen whose
 * direct child it is, the field scrolls to the top, so that the keyboard hides no suggestion.
 */
export function PlaceField({
  value,
  onChangeText,
  onSelect,
  maxSuggestions,
  scrollRef,
  ...fieldProps
}) {
  const [isSuggesting, setIsSuggesting] = useState(false);

  function changeText(text) {
    setIsSuggesting(true);
    onChangeText(text);
  }

  function selectCandidate(candidate) {
    setIsSuggesting(false);
    Keyboard.dismiss();
    onSelect(candidate);
  }

  function revealSuggestions(event) {
    if (isSuggesting) scrollRef?.current?.scrollTo({ y: event.nativeEvent.layout.y });
  }

  return (
    <View onLayout={revealSuggestions}>
      <TextField
        value={value}
        onChangeText={changeText}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        {...fieldProps}
      />
      {isSuggesting ? (
        <PlaceSuggestions text={value} maxCount={maxSuggestions} onSelect={selectCandidate} />
      ) : null}
    </View>
  );
}
