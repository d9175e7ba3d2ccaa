import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { PickerField } from '../../components/PickerField';
import type { DateRange, RangeEndpoint } from '../../domain/dateRange';
import { formatFullDate } from '../../i18n/dateFormat';

const endpoints: RangeEndpoint[] = ['from', 'to'];

interface DateRangeFieldsProps {
  range: DateRange | null;
  onEndpointPress: (endpoint: RangeEndpoint) => void;
}

export function DateRangeFields({ range, onEndpointPress }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {endpoints.map((endpoint) => (
        <PickerField
          key={endpoint}
          label={t(`caseList.filter.endpoint.${endpoint}`)}
          icon="event"
          value={range ? formatFullDate(t, range[endpoint]) : undefined}
          placeholder={t('caseList.filter.anyDate')}
          onPress={() => onEndpointPress(endpoint)}
        />
      ))}
    </ButtonRow>
  );
}
