import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashScene } from '../src/render/rendered-record';
import { stillFrameOf } from '../src/render/still-frame';
import { curl } from '../src/vocabulary/arm-actions';
import { armsCrossed } from '../src/vocabulary/holds';
import { adjustArms } from '../src/vocabulary/joints';
import { squat } from '../src/vocabulary/leg-actions';
import { left, right } from '../src/vocabulary/sides';
import { sceneOf } from './sample-scene';

test('the same picture written another way keeps its hash', () => {
  assert.equal(hashScene(sceneOf([left(curl), right(curl)])), hashScene(sceneOf(curl)));
});

test('a changed pose changes the hash', () => {
  assert.notEqual(hashScene(sceneOf([curl, adjustArms({ turn: -70 })])), hashScene(sceneOf(curl)));
});

test('a changed muscle changes the hash', () => {
  assert.notEqual(
    hashScene(sceneOf(curl, { secondaryMuscles: ['abs'] })),
    hashScene(sceneOf(curl)),
  );
});

test('the still of a squat shows it at the bottom', () => {
  assert.equal(
    stillFrameOf(sceneOf([squat(), armsCrossed], { primaryMuscles: ['calves'] })).progress,
    1,
  );
});
