export { TopicPickerScreen as default } from '../../src/features/practice/screens/TopicPickerScreen';
