import { Pressable, View } from 'react-native';
import { createMountedPropsTracker } from './createMountedPropsTracker.js';

// Native views that draw nothing, each with the controls that a screen test needs.

export function createHeadlessMap() {
  const { useTrackedProps, getProps } = createMountedPropsTracker('MapView');

  function MapView(props) {
    useTrackedProps(props);
    return (
      <View testID="map" accessibilityLabel={props.accessibilityLabel}>
        {props.markers?.map(({ id, accessibilityLabel, onPress, content }) => (
          <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  const map = {
    getRegion: () => getProps().region,
    getPin: () => getProps().pin,
    moveToRegion: (region) => getProps().onRegionChange(region),
    movePin: (position) => getProps().onPinChange(position),
  };
  return { MapView, map };
}

export function createHeadlessPdfViewer() {
  const { useTrackedProps, getProps } = createMountedPropsTracker('PdfViewer');

  function PdfViewer(props) {
    useTrackedProps(props);
    return <View testID="pdf-viewer" />;
  }

  const pdf = {
    getSource: () => ({ url: getProps().url, headers: getProps().headers }),
    emitLoad: () => getProps().onLoad(),
    emitError: (error) => getProps().onError(error),
  };
  return { PdfViewer, pdf };
}

/** Like the library, calls the deprecated `onChange` only without the specific handler. */
export function emitPickedDate({ onValueChange, onChange }, date) {
  const event = { type: 'set', nativeEvent: { timestamp: date.getTime() } };
  (onValueChange ?? onChange)(event, date);
}

export function createHeadlessDatePicker() {
  const { useTrackedProps, getProps } = createMountedPropsTracker('DateTimePicker');

  function DateTimePicker(props) {
    useTrackedProps(props);
    return <View testID="date-time-picker" />;
  }

  const datePicker = {
    pickDate: (date) => emitPickedDate(getProps(), date),
    dismiss() {
      const { onDismiss, onChange } = getProps();
      (onDismiss ?? onChange)({ type: 'dismissed', nativeEvent: {} });
    },
  };
  return { DateTimePicker, datePicker };
}
