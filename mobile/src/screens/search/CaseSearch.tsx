import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { ClearButton } from './ClearButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { normalizeCaseNumber } from '../../domain/caseNumber';
import { useAction } from '../../hooks/useAction';
import { useCaseLookup } from '../../hooks/useCaseLookup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorCode } from '../../services/api/CrmError';
import { RequestErrorNotice } from '../common/RequestErrorNotice';

export function CaseSearch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findCaseId = useCaseLookup();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const search = useAction(async (caseNumber: string) => {
    Keyboard.dismiss();
    const caseId = await findCaseId(caseNumber);
    if (navigation.isFocused()) navigation.navigate('CaseDetail', { caseId });
  });

  function changeText(newText: string) {
    setText(newText);
    setIsInvalid(false);
    search.clearError();
  }

  function clearInput() {
    changeText('');
    inputRef.current?.focus();
  }

  function submitSearch() {
    const caseNumber = normalizeCaseNumber(text);
    setIsInvalid(caseNumber === null);
    if (caseNumber) search.startAction(caseNumber);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('search.case.number')}
        isLabelHidden
        isProminent
        icon="tag"
        placeholder={t('search.case.placeholder')}
        value={text}
        error={isInvalid ? t('search.case.invalidNumber') : undefined}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        enterKeyHint="search"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitSearch}
        trailingButton={text !== '' && <ClearButton onPress={clearInput} />}
      />
      <Button
        icon="search"
        label={t('search.case.find')}
        isBusy={search.isRunning}
        onPress={submitSearch}
      />
      <CaseSearchStatus error={search.error} onRetry={search.retryAction} />
    </>
  );
}

function CaseSearchStatus({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNotFound = getErrorCode(error) === 'not_found';
  useAnnouncement(isNotFound ? t('search.case.noMatchTitle') : undefined);

  if (error === undefined) {
    return (
      <EmptyState
        icon="receipt-long"
        tone="primary"
        title={t('search.case.promptTitle')}
        message={t('search.case.promptMessage')}
      />
    );
  }
  if (isNotFound) {
    return (
      <EmptyState
        icon="search-off"
        tone="info"
        title={t('search.case.noMatchTitle')}
        message={t('search.case.noMatchMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('search.notCachedTitle')}
        message={t('search.case.notCachedMessage')}
      />
    );
  }
  return <RequestErrorNotice title={t('search.failed')} error={error} onRetry={onRetry} />;
}
