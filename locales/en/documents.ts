export const documents = {
  title: 'Document',
  isNew: 'New',
  isSaved: 'Saved on this phone',
  needsInternet: 'Needs internet, {{size}}',
  published: 'Added {{date}}',
  views: { label: 'What to show', full: 'Full document', summary: 'In short' },
} as const;
