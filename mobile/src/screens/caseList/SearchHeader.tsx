import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxSearchLength, type ListSearch } from './useListSearch';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { createStyleHook, sizes, space } from '../../theme';

/** Replaces the list's header while its search is open. */
export function SearchHeader({ search }: { search: ListSearch }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const lengthError = t('caseList.search.tooLong', { maxLength: maxSearchLength });
  const clearButton = (
    <IconButton
      icon="cancel"
      color="textSecondary"
      accessibleName={t('caseList.search.clear')}
      onPress={search.clearText}
    />
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top + space.md }]}>
      <View style={styles.closeButton}>
        <IconButton
          icon="arrow-back"
          accessibleName={t('caseList.search.close')}
          onPress={search.closeSearch}
        />
      </View>
      <View style={styles.field}>
        <TextField
          label={t('caseList.search.label')}
          isLabelHidden
          icon="search"
          placeholder={t('caseList.search.placeholder')}
          value={search.typedText}
          onChangeText={search.setTypedText}
          error={search.isTooLong ? lengthError : undefined}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailingButton={search.typedText !== '' && clearButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: 6,
    paddingRight: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  closeButton: { height: sizes.control, justifyContent: 'center' },
  field: { flex: 1 },
}));
