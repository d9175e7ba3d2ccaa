import { CaseListScreen } from './CaseListScreen';

export function MyCasesScreen() {
  return <CaseListScreen scope="mine" />;
}
