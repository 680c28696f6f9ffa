import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Position } from '../../../../../domain/geo';
import { Card, Field, IconButton, ListRow } from '../../../../components/ui';
import { useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { locate, type Fix } from '../../../../store/locate';
import LocationNotice from '../LocationNotice';
import type { ShopForm } from './shopForm';

interface Props {
  form: ShopForm;
  /** Where the user was when the form opened. */
  here: Position | undefined;
  /** Sets `lat` and `lng` automatically when a location fix arrives. */
  awaited: boolean | undefined;
}

/** A position is what lets Here now offer a shop with no signal, so any shop can be given one. */
export default function PositionField({ form, here, awaited }: Props): ReactElement {
  const { fields, hereNow, shops } = useStrings();
  const services = useServices();
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const [fix, setFix] = useState<Partial<Fix>>({
    position: here,
    status: awaited && typeof lat !== 'number' ? 'locating' : undefined,
  });
  const words = shops.position;

  const locating = fix.status === 'locating';
  const takePosition = (): void => setFix({ status: 'locating' });
  const onLocated = useEffectEvent((found: Fix) => {
    setFix(found);
    // A venue may have been picked during the wait.
    if (!found.position || typeof form.getValues('lat') === 'number') return;
    form.setValue('lat', found.position.lat);
    form.setValue('lng', found.position.lng);
  });
  useEffect(() => {
    if (locating) void locate(services).then((found) => onLocated(found));
  }, [locating, services]);

  function forget(): void {
    for (const field of ['lat', 'lng', 'placeId'] as const) form.setValue(field, null);
  }

  const placed = typeof lat === 'number';
  const isHere = lat === fix.position?.lat && lng === fix.position?.lng;
  return (
    <Field label={fields.position}>
      <Card rows>
        {placed ? (
          <ListRow
            icon="location"
            tint="good"
            title={isHere ? words.here : words.set}
            subtitle={words.why}
            control={
              <IconButton
                variant="bare"
                icon="close-circle"
                label={words.remove}
                onPress={forget}
              />
            }
          />
        ) : (
          <ListRow
            icon="locate-outline"
            tone="accent"
            title={fix.status === 'locating' ? hereNow.locating : words.take}
            subtitle={words.why}
            onPress={takePosition}
          />
        )}
      </Card>
      {!placed && <LocationNotice status={fix.status} onRetry={takePosition} />}
    </Field>
  );
}
