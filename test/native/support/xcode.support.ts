import { parse } from '@bacons/xcode/json';
import path from 'node:path';
import { readText } from './file.support';

export const PROJECT_PATH = 'ios/Lupini.xcodeproj/project.pbxproj';

const project = parse(readText(PROJECT_PATH));

export const { objects } = project;

export function getTarget(name) {
  return objects[project.rootObject].targets
    .map(id => objects[id])
    .find(target => target.name === name);
}

export function listBuildPhases(targetName) {
  return getTarget(targetName).buildPhases.map(id => objects[id]);
}

export function getBuildSettings(targetName, configurationName) {
  const { buildConfigurations } = objects[getTarget(targetName).buildConfigurationList];
  return buildConfigurations.map(id => objects[id]).find(({ name }) => name === configurationName)
    .buildSettings;
}

function getReferencePath(id) {
  const parentId = Object.keys(objects).find(groupId => objects[groupId].children?.includes(id));
  return path.posix.join(parentId ? getReferencePath(parentId) : 'ios', objects[id].path ?? '');
}

/** Lists the paths in a build phase, with one for each language of a localized file. */
export function listPhaseFiles(targetName, phaseType) {
  return listBuildPhases(targetName)
    .find(phase => phase.isa === phaseType)
    .files.map(id => objects[id].fileRef)
    .flatMap(id => objects[id].children ?? [id])
    .map(getReferencePath);
}
