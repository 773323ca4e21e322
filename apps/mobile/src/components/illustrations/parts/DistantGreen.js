import Flag from './Flag';
import Green from './Green';
import Placement from './Placement';

/** A small green with its flag, with the origin at the hole. */
export default function DistantGreen(placement) {
  return (
    <Placement {...placement}>
      <Green scale={0.28} />
      <Flag scale={0.48} />
    </Placement>
  );
}
