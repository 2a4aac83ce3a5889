import { View } from 'react-native';

// React Native's own mock of View leaves out this method of a real one.
View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, width: 0, height: 0 });
