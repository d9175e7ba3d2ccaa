import { account } from './account';
import { camera } from './camera';
import { caseDetail } from './caseDetail';
import { caseForm } from './caseForm';
import { caseList } from './caseList';
import { cases } from './cases';
import { common } from './common';
import { customers } from './customers';
import { dates } from './dates';
import { drafts } from './drafts';
import { errors } from './errors';
import { notes } from './notes';
import { products } from './products';
import { search } from './search';
import { team } from './team';
import { uploads } from './uploads';

export const hi = {
  account,
  camera,
  caseDetail,
  caseForm,
  caseList,
  cases,
  common,
  customers,
  dates,
  drafts,
  errors,
  notes,
  products,
  search,
  team,
  uploads,
};
