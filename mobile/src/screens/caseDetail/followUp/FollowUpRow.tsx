import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { CaseSummary } from '../../../domain/models';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStoreCalendar } from '../../../hooks/useStoreCalendar';
import { formatRelativeDate } from '../../../i18n/dateFormat';
import { createStyleHook, sizes, space } from '../../../theme';

interface FollowUpRowProps {
  summary: CaseSummary;
  /** Without it the row is read-only, and appears only when a follow-up applies. */
  onPress?: () => void;
}

export function FollowUpRow({ summary, onPress }: FollowUpRowProps) {
  const { t } = useTranslation();
  const { today } = useStoreCalendar();
  const isOnline = useIsOnline();
  const styles = useStyles();
  const { follow_up_date: date, follow_up_state: state } = summary;
  if (!onPress && state === undefined) return null;

  const label = t('caseDetail.followUp.label');
  const dateText = date ? formatRelativeDate(t, date, today) : t('caseDetail.followUp.notSet');
  const dueText = state && state !== 'upcoming' ? t(`cases.followUp.${state}`) : undefined;
  const content = (
    <>
      <IconLabel icon="alarm" label={label} />
      <View style={styles.value}>
        {dueText !== undefined && (
          <Badge label={dueText} tone={state === 'overdue' ? 'error' : 'warning'} />
        )}
        {state !== 'due_today' && <Text variant="labelMedium">{dateText}</Text>}
      </View>
    </>
  );
  // A disabled control is dimmed, and a date must stay legible offline.
  if (!onPress || (!isOnline && date !== null)) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[label, dateText, dueText].filter(Boolean).join(', ')}
      disabled={!isOnline}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
}));
