import { DesignDocument } from '../../DesignDocument';
import { getCharacterBounds } from '../measureCharacter';
import {
  applyColor,
  applyPart,
  clearSlots,
  createRandomCharacter,
  getCharacterKey,
  getSlot,
  hasPart,
} from './characterChanges';

/** An open Character design. Each choice is one undo step. */
export class CharacterDocument extends DesignDocument {
  constructor(scene, options) {
    super(scene, options);
    this.scene = scene;
    this.character = { partIds: scene.partIds, colors: scene.colors };
  }

  getCharacter = () => this.character;

  /** Selects the part, or removes it if it is an accessory that the character has. */
  choosePart(kind, partId) {
    const { character } = this;
    this.replaceCharacter(
      kind === 'accessories' && hasPart(character, kind, partId)
        ? clearSlots(character, [getSlot(partId)])
        : applyPart(character, kind, partId),
    );
  }

  chooseColor(kind, hex) {
    this.replaceCharacter(applyColor(this.character, kind, hex));
  }

  randomize(level) {
    this.replaceCharacter(createRandomCharacter(level));
  }

  replaceCharacter(character) {
    const previous = this.character;
    const key = getCharacterKey(character);
    if (key === getCharacterKey(previous)) {
      return;
    }
    this.character = character;
    this.commitCommand({
      execute: () => {
        this.character = character;
      },
      undo: () => {
        this.character = previous;
      },
      byteLength: key.length,
    });
  }

  isEmpty() {
    return false;
  }

  /** In millimetres at scale 1, base included. */
  getBounds() {
    return getCharacterBounds(this.character);
  }

  toScene() {
    return { ...this.scene, ...this.character, exportScale: this.exportScale };
  }
}
