"""Classes, join codes and members."""
