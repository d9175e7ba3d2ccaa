import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductLabel } from './ProductLabel';
import { IconLabel } from '../../../components/IconLabel';
import { normalizeProductCode } from '../../../domain/caseProducts';
import { useProductPreview } from '../../../hooks/useProductLookup';
import { createStyleHook, radii, space } from '../../../theme';

/** Shows the catalog's match for `typedCode`. It keeps its height, so the fields do not move. */
export function CatalogPreview({ typedCode }: { typedCode: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const code = normalizeProductCode(typedCode) ?? '';
  const { data: result, isError } = useProductPreview(code);

  function describeLookup() {
    if (code === '') return t('products.entry.previewHint');
    // A half-typed barcode often has a wrong check digit, so only submitting reports that.
    if (result !== undefined) return t('products.entry.noMatch');
    return t(isError ? 'products.entry.lookupFailed' : 'products.entry.checking');
  }

  return (
    <View aria-live="polite" style={styles.preview}>
      {typeof result === 'object' ? (
        <ProductLabel name={result.name} code={result.sku} price={result.mrp} />
      ) : (
        <IconLabel icon="search" label={describeLookup()} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  preview: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
