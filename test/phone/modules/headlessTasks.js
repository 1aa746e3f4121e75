import { AppRegistry } from 'react-native';

const running = new Set();
let lastId = 0;

export const hasHeadlessTask = () => running.size > 0;

export function startHeadlessTask(name, data) {
  running.add(++lastId);
  AppRegistry.startHeadlessTask(lastId, name, data);
}

export const HeadlessJsTaskSupport = { notifyTaskFinished: id => running.delete(id) };
