import { CaseListScreen } from './CaseListScreen';

export function StoreCasesScreen() {
  return <CaseListScreen scope="store" />;
}
