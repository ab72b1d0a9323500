import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { putPlacement } from '../../../api/competitions';
import { AppText } from '../../../components/AppText';
import { FilterPill } from '../../../components/FilterPill';
import { runWithToast } from '../../../components/runWithToast';
import { PLACEMENTS } from '../../../config/competitions';
import { useRefreshCompetitions } from '../../../hooks/useCompetitions';
import { useUserServices } from '../../../hooks/useUserServices';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.competitions;

/** A moderator's choice of place. Tapping the selected one withdraws it. */
export function PlacePicker({ entry }) {
  const services = useUserServices();
  const refreshCompetitions = useRefreshCompetitions();
  const { mutate: setPlacement, isPending } = useMutation({
    mutationFn: placement =>
      runWithToast(
        placement ? text.judge.placed(placement) : text.judge.unplaced,
        () =>
          putPlacement(services.client, entry, placement).finally(
            refreshCompetitions,
          ),
      ),
  });

  return (
    <View>
      <AppText variant="bodyBold">{text.judge.placeLabel}</AppText>
      <View style={styles.pills}>
        {PLACEMENTS.map(placement => {
          const isSelected = entry.placement === placement;
          return (
            <FilterPill
              key={placement}
              role="checkbox"
              icon="trophy"
              title={text.ordinal(placement)}
              isSelected={isSelected}
              disabled={isPending}
              onPress={() => setPlacement(isSelected ? null : placement)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
