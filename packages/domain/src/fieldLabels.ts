/** What people call a contact's fields, in the order that they are shown. */
export const CONTACT_FIELD_LABELS = {
  first_name: 'First name',
  last_name: 'Last name',
  job_title: 'Job title',
  company: 'Company',
  emails: 'Email',
  phones: 'Phone',
  websites: 'Website',
  address: 'Address',
  event_id: 'Event',
  tag_ids: 'Tags',
} as const;

export const TASK_FIELD_LABELS = {
  title: 'Title',
  assignee_id: 'Assigned to',
  due_at: 'Due',
} as const;
