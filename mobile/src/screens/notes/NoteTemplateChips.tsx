import { Chip, ChipGroup } from '../../components/Chip';
import type { NoteTemplate } from '../../domain/models';
import { useNoteTemplates } from '../../hooks/useReferenceData';

interface NoteTemplateChipsProps {
  usage: NoteTemplate['usage'];
  onSelect: (body: string) => void;
}

export function NoteTemplateChips({ usage, onSelect }: NoteTemplateChipsProps) {
  const templates = useNoteTemplates(usage);
  if (templates.length === 0) return null;
  return (
    <ChipGroup>
      {templates.map(({ id, title, body }) => (
        <Chip key={id} label={title} onPress={() => onSelect(body)} />
      ))}
    </ChipGroup>
  );
}
