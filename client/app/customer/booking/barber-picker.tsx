import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/avatar';
import { Banner } from '../../../components/banner';
import { IconCircle } from '../../../components/icon';
import { Section } from '../../../components/section';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { usePalette } from '../../../theme/accent';
import { colors, radii, space } from '../../../theme/tokens';
import { ChoiceStrip } from './choice-strip';
import type { BookingChoice, ShopBarber } from './use-booking-choice';

const FACE = 52;

/** Without a barber it stands for any. */
function BarberOption({
  barber,
  choice,
}: {
  barber?: ShopBarber;
  choice: BookingChoice;
}): ReactElement {
  const { t } = useTranslation();
  const { main } = usePalette();
  const chosen = barber?.id === choice.barber?.id;
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      disabled={barber && !choice.ableBarbers.includes(barber)}
      onPress={() => choice.chooseBarber(barber?.id)}
      style={styles.option}
    >
      <View style={[styles.ring, chosen && { borderColor: main }]}>
        {barber ? (
          <Avatar
            name={barber.displayName}
            photo={barber.photo}
            size={FACE}
            tone={chosen ? 'accent' : 'neutral'}
          />
        ) : (
          <IconCircle
            name="users"
            size={FACE}
            tone={chosen ? 'accent' : 'neutral'}
          />
        )}
      </View>
      <Text
        variant="caption"
        weight={chosen ? 'semibold' : 'medium'}
        color={chosen ? 'accent' : 'body'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {barber?.displayName ?? t('booking.barber.any')}
      </Text>
    </Tap>
  );
}

interface BarberPickerProps {
  team: ShopBarber[];
  choice: BookingChoice;
  originalVisit?: AppointmentWithShop;
}

export function BarberPicker({
  team,
  choice,
  originalVisit,
}: BarberPickerProps): ReactElement {
  const { t } = useTranslation();
  const { ableBarbers, barber, droppedBarberId } = choice;

  function warning(): string | undefined {
    if (team.length === 0) return t('booking.barber.none');
    if (ableBarbers.length === 0) return t('booking.services.nobody');
    if (!droppedBarberId) return undefined;
    const unable = team.find(({ id }) => id === droppedBarberId);
    if (unable) return t('booking.barber.unable', { name: unable.displayName });
    const name =
      originalVisit?.barberId === droppedBarberId
        ? originalVisit.barberName
        : t('booking.barber.chosen');
    return t('booking.barber.gone', { name });
  }

  const message = warning();
  return (
    <Section title={t('booking.barber.title')}>
      {message ? <Banner tone="warning" message={message} /> : null}
      <ChoiceStrip
        label={t('booking.barber.title')}
        chosenIndex={barber ? team.indexOf(barber) + 1 : 0}
      >
        <BarberOption choice={choice} />
        {team.map((member) => (
          <BarberOption key={member.id} barber={member} choice={choice} />
        ))}
      </ChoiceStrip>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { width: 78, alignItems: 'center', gap: space.xs },
  ring: {
    padding: space.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.clear,
  },
});
