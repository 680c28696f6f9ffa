export { default as KitProvider } from './KitProvider';

export { default as Icon } from './text/Icon';
export { default as Text } from './text/Text';

export { default as Card } from './layout/Card';
export { default as Columns } from './layout/Columns';
export { default as Header } from './layout/Header';
export { default as Inline } from './layout/Inline';
export { default as PullToRefresh } from './layout/PullToRefresh';
export { default as Rows } from './layout/Rows';
export { default as Screen } from './layout/Screen';
export { default as Stack } from './layout/Stack';
export { default as Toolbar } from './layout/Toolbar';

export { default as Button } from './controls/Button';
export { default as IconButton } from './controls/IconButton';
export { default as IndexRail } from './controls/IndexRail';
export { default as Segmented } from './controls/Segmented';
export { default as Settling } from './controls/Settling';
export { default as SwitchRow } from './controls/SwitchRow';
export { default as TabBar } from './controls/TabBar';
export { default as TextButton } from './controls/TextButton';
export { default as Tile } from './controls/Tile';
export { default as Touchable } from './controls/Touchable';

export { default as Avatar } from './display/Avatar';
export { default as Badge } from './display/Badge';
export { default as Banner } from './display/Banner';
export { default as Chip } from './display/Chip';
export { default as ChipList } from './display/ChipList';
export { default as EmptyState } from './display/EmptyState';
export { default as ErrorState } from './display/ErrorState';
export { default as Lantern } from './display/Lantern';
export { default as ListRow } from './display/ListRow';
export { default as LoadingState } from './display/LoadingState';
export { default as QrView } from './display/QrView';
export { default as SectionBand } from './display/SectionBand';
export { default as StatBox } from './display/StatBox';

export { default as BirthdayField } from './fields/BirthdayField';
export { default as ChipInput } from './fields/ChipInput';
export { default as CodeField } from './fields/CodeField';
export { default as DatePickerSheet } from './fields/DatePickerSheet';
export { default as Field } from './fields/Field';
export { default as RadioGroup } from './fields/RadioGroup';
export { default as SearchBox } from './fields/SearchBox';
export { default as SelectField } from './fields/SelectField';
export { default as TextField } from './fields/TextField';

export { default as FormBirthdayField } from './form/FormBirthdayField';
export { default as FormChipInput } from './form/FormChipInput';
export { default as FormDateField } from './form/FormDateField';
export { default as FormTextField } from './form/FormTextField';

export { default as Sheet } from './overlays/Sheet';
export { useConfirm } from './overlays/useConfirm';
export { useMenu, type MenuItem } from './overlays/useMenu';
export { useFailureToast, useToast } from './overlays/useToast';

export { usePress } from './controls/usePress';
export { useSingleTap } from './controls/useSingleTap';
export { useAnnouncement } from './text/useAnnouncement';
export { TabBarShown } from './layout/TabBarShown';
export { useLargeText } from './layout/useLargeText';
export type { IconName } from './text/Icon';
