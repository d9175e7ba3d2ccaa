import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from './useSession';
import type { NoteTemplate } from '../domain/models';
import { queryKeys } from '../services/cache/queryKeys';

const staleTime = 5 * 60_000;

export function useStaff() {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.staff, queryFn: () => api.listStaff() });
}

export function useCategories() {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.categories,
    queryFn: () => api.listCategories(),
    staleTime,
  });
}

/** Returns a function that gives a category's name in the app's language. */
export function useCategoryTranslator(): (name: string) => string {
  const { i18n } = useTranslation();
  const { data: categories = [] } = useCategories();
  return (name) => {
    const hindiName = categories.find((category) => category.name === name)?.hindi_name;
    return i18n.language === 'hi' && hindiName ? hindiName : name;
  };
}

/** Returns the templates for `usage` in the app's language. */
export function useNoteTemplates(usage: NoteTemplate['usage']): NoteTemplate[] {
  const { api } = useSession();
  const { i18n } = useTranslation();
  const { data: templates = [] } = useQuery({
    queryKey: queryKeys.noteTemplates,
    queryFn: () => api.listNoteTemplates(),
    staleTime,
  });
  return templates.filter(
    (template) => template.usage === usage && template.language === i18n.language,
  );
}
