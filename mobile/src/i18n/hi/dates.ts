import type { dates as source } from '../en/dates';
import type { Translation } from '../Translation';

export const dates: Translation<typeof source> = {
  today: 'आज',
  yesterday: 'कल',
  tomorrow: 'आने वाला कल',
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  months: ['जन॰', 'फ़र॰', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुल॰', 'अग॰', 'सित॰', 'अक्टू॰', 'नव॰', 'दिस॰'],
  weekdays: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'],
};
