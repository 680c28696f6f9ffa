export const profile = {
  title: 'Public profile',
  edit: 'Edit profile',
  public: 'Public',
  private: 'Private · stays on this phone',
  publicButEmpty: 'Not filled in yet',
  noNickname: 'No nickname shown',
  othersSee: 'What others see',
  audience: 'Anyone with your QR code or ID',
  nothingPublic: 'Nothing at the moment',
  nothingPublicHint: 'Nothing is public, so they will choose a name for you themselves.',
  publicNow: (fields: string): string => `Public: ${fields}`,
  fieldList: (labels: readonly string[]): string =>
    labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(', '),
  unsent: 'Your changes haven’t been sent yet. Until they are, others see your profile as it was.',
  caveat:
    'People keep what they received while it was public. They never see your email address or what you noted about them.',
};
