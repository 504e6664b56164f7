import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, TextField } from '../../components/index.js';
import { MAX_ADDRESS_LENGTH } from '../../domain/limits.js';
import { useServices } from '../../services/ServicesProvider.js';
import { PlaceSuggestions } from '../places/index.js';

/** Chooses a city or the device's location. `searchPlace` is the result of useSearchPlace. */
export function PlaceChooser({ searchPlace, defaultText = '', onChosen }) {
  const { t } = useTranslation('discover');
  const { externalApps } = useServices();
  const [typedText, setTypedText] = useState(null);
  const text = typedText ?? defaultText;
  const [attemptStatus, setAttemptStatus] = useState(null);
  const status = attemptStatus ?? (searchPlace.place ? null : searchPlace.locationStatus);

  function selectCity(candidate) {
    searchPlace.selectCity(candidate);
    onChosen?.();
  }

  async function selectDeviceLocation() {
    setAttemptStatus('locating');
    const resultStatus = await searchPlace.selectDeviceLocation();
    setAttemptStatus(resultStatus);
    if (resultStatus === 'located') onChosen?.();
  }

  return (
    <>
      <View>
        <TextField
          icon={MapPin}
          label={t('place.cityLabel')}
          value={text}
          onChangeText={setTypedText}
          maxLength={MAX_ADDRESS_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="addressCity"
          returnKeyType="done"
        />
        <PlaceSuggestions text={text} onSelect={selectCity} />
      </View>
      {status === 'denied' ? (
        <Banner
          tone="primary"
          message={t('place.denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress() {
              setAttemptStatus(null);
              externalApps.openSettings();
            },
          }}
        />
      ) : (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('place.useDevice')}
          loading={attemptStatus === 'locating'}
          onPress={selectDeviceLocation}
        />
      )}
      {status === 'unavailable' ? <Banner tone="neutral" message={t('place.unavailable')} /> : null}
    </>
  );
}
