export const cases = {
  type: { complaint: 'Complaint', request: 'Request', enquiry: 'Enquiry' },
  status: {
    new: 'New',
    in_progress: 'In progress',
    on_hold: 'On hold',
    resolved: 'Resolved',
    closed: 'Closed',
  },
  priority: { low: 'Low', medium: 'Medium', high: 'High' },
  followUp: { due_today: 'Due today', overdue: 'Overdue' },
  assignedToYou_one: 'A case was assigned to you',
  assignedToYou_other: '{{count}} cases were assigned to you',
  callOutcome: { reached: 'Reached', no_answer: 'No answer', call_back_later: 'Call back later' },
  callOutcomeQuestion: 'How did the call go?',
  callRecorded: 'Call added to {{caseNumber}}',
} as const;
