export { Artwork } from './artwork/Artwork.js';
export { AdaptiveTitle } from './AdaptiveTitle.js';
export { Avatar } from './Avatar.js';
export { BackButton } from './BackButton.js';
export { Badge } from './Badge.js';
export { Banner } from './Banner.js';
export { Button } from './Button.js';
export { Chip, ChipGroup } from './Chip.js';
export { ChoiceField } from './ChoiceField.js';
export { ConfirmSheet } from './ConfirmSheet.js';
export { ConnectionBanner } from './ConnectionBanner.js';
export { Cover } from './Cover.js';
export { DateField } from './dateTimeFields.js';
export { DayStrip } from './DayStrip.js';
export { Divider } from './Divider.js';
export { CourseCover, RoomCover, SummaryCover } from './documentCovers.js';
export { EmptyState } from './EmptyState.js';
export { ErrorBanner } from './ErrorBanner.js';
export { ErrorState } from './ErrorState.js';
export { Field } from './Field.js';
export { formatBadgeCount } from './formatBadgeCount.js';
export {
  FormTextField,
  FormChoiceField,
  FormDateField,
  FormTimeField,
  FormSwitchRow,
  FormError,
} from './forms/formFields.js';
export { IdentifierField } from './forms/IdentifierField.js';
export { IntegerField } from './forms/IntegerField.js';
export { MoneyField } from './forms/MoneyField.js';
export { useZodForm } from './forms/useZodForm.js';
export { HasOpenedTabsContext } from './HasOpenedTabsContext.js';
export { Icon } from './Icon.js';
export { IconButton } from './IconButton.js';
export { List } from './List.js';
export { ListRow } from './ListRow.js';
export { ListScreen } from './ListScreen.js';
export { Panel } from './Panel.js';
export { Photo } from './Photo.js';
export { PhotoCarousel } from './PhotoCarousel.js';
export { StepProgress, ProgressBar } from './progress.js';
export { QueryContent } from './QueryContent.js';
export { Screen } from './Screen.js';
export { ScreenTitle } from './ScreenTitle.js';
export { SearchField } from './SearchField.js';
export { Section } from './Section.js';
export { SegmentedControl } from './SegmentedControl.js';
export { SelectField } from './SelectField.js';
export { CheckboxRow, RadioRow, SwitchRow } from './selectionRows.js';
export { Sheet } from './Sheet.js';
export {
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SkeletonFields,
  SkeletonCards,
} from './skeletons.js';
export { Stars } from './Stars.js';
export { Stepper } from './Stepper.js';
export { SummaryRow } from './SummaryRow.js';
export { Text } from './Text.js';
export { TextButton } from './TextButton.js';
export { TextField } from './TextField.js';
export { ToastHost, showToast } from './toast.js';
export { Touchable } from './Touchable.js';
export { useAnnouncement } from './useAnnouncement.js';
export { useCurrentTime } from './useCurrentTime.js';
export { useDiscardGuard } from './useDiscardGuard.js';
export { useHardwareBack } from './useHardwareBack.js';
export { useIsLargeText } from './useIsLargeText.js';
export { useIsOffline } from './useIsOffline.js';
export { useLeaveScreen } from './useLeaveScreen.js';
export { useReducedMotion } from './useReducedMotion.js';
