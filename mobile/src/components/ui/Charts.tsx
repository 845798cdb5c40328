export { BarChart, LineChart } from 'react-native-gifted-charts';
